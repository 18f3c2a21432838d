/** The colors and radii are those of the app's theme. */
export const STYLESHEET = `
* { box-sizing: border-box; margin: 0 }
html { color-scheme: dark; background: #000 radial-gradient(900px 520px at 50% 0, #221F4D, #000) no-repeat }
body { display: flex; flex-direction: column; min-height: 100vh; max-width: 1080px; margin: auto; padding: 0 20px; color: #fff; font: 16px/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
header { display: flex; align-items: center; justify-content: space-between; height: 64px; color: #B3AEFF; font-size: 14px }
header svg { width: 92px; fill: #fff; transform: translateY(3px) }
main { flex: 1; display: grid; align-content: center; padding: 8px 0 24px }
footer { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 24px; padding: 12px 0; border-top: 1px solid #262626; font-size: 14px }
footer a { padding: 12px 0; color: #9A9AA0; text-decoration: none }
footer a:hover { color: #fff }
h1 { font-size: clamp(28px, 4.4vw, 44px); line-height: 1.15; letter-spacing: -.02em; text-wrap: balance }
h2 { font-size: 17px }
p, li { color: #C8C8CE }
a { color: #B3AEFF }
:focus-visible { outline: 2px solid #fff; outline-offset: 3px }
form { width: 100% }
.button { display: block; width: 100%; padding: 15px 24px; border: 0; border-radius: 999px; background: #6258F5; color: #fff; font: 700 17px/22px system-ui, sans-serif; text-align: center; text-decoration: none; cursor: pointer }
.button.secondary { background: #262626 }
.button:hover { filter: brightness(1.12) }
.button:active { opacity: .8 }
.card { padding: 20px; border-radius: 24px; background: #1C1C1E }
.mascot { height: 220px; background: radial-gradient(closest-side, #6C63FF55, #6C63FF00); aspect-ratio: 1.3; text-align: center }
.mascot img { height: 100% }
.notice, .intro { display: grid; justify-items: center; gap: 12px; text-align: center }
.notice { width: 100%; max-width: 420px; margin: auto }
.notice .button { margin-top: 12px }
.intro { margin-bottom: 28px }
.intro p { font-size: 18px }
.topics { display: grid; gap: 12px; width: 100%; max-width: 720px; margin: auto }
.topics .card { display: grid; gap: 6px }
.topics .button { margin-top: 10px }
.topics .highlight, .topics :target { background: #221F4D }
.topics ol { display: grid; gap: 6px; padding-left: 22px }
.invite { display: grid; gap: 20px; width: 100%; max-width: 480px; margin: auto; text-align: center }
.invite img { display: block; width: 100%; aspect-ratio: 696 / 500; object-fit: cover; border-radius: 24px; background: #221F4D }
.invite section { display: grid; gap: 12px }
.invite .lead { margin-bottom: 4px }
.invite .card { margin-top: 4px; padding: 16px 20px; font-size: 14px }
.invite code { display: block; margin-top: 4px; font: 700 22px/1.4 ui-monospace, monospace; letter-spacing: .06em; -webkit-user-select: all; user-select: all }
@media (min-width: 860px) {
  header { height: 88px; font-size: 16px }
  header svg { width: 120px }
  .invite { grid-template-columns: 3fr 2fr; align-items: center; gap: 48px; max-width: none; text-align: left }
  .invite img { border-radius: 32px; box-shadow: 0 24px 80px #6C63FF44 }
  .invite .lead { margin-bottom: 12px; font-size: 18px }
  .topics .card { padding: 24px 28px }
}`;
