import escapeHtml from 'escape-html';

const PAGES = {
  question: {
    emoji: '💌',
    heading: 'Stop Poppet invites?',
    text: 'Nobody will be able to send an invite to this address through Poppet. You can still sign up whenever you like.',
    form: '<form method="post"><button>Stop invites</button></form>',
  },
  confirmation: {
    emoji: '🕊️',
    heading: 'No more invites',
    text: "We won't send another invite to this address.",
    form: '',
  },
  unknownLink: {
    emoji: '🔗',
    heading: "This link doesn't work",
    text: 'Open the link at the end of the invite again, or copy all of it into your browser.',
    form: '',
  },
};

export function renderOptOutPage(name: keyof typeof PAGES, supportEmail: string): string {
  const { emoji, heading, text, form } = PAGES[name];
  const address = escapeHtml(supportEmail);
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="robots" content="noindex">
<title>${heading}</title>
<style>
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: #000; color: #fff; font: 16px/24px system-ui, sans-serif; text-align: center }
  main { max-width: 400px; margin: 16px; border-radius: 24px; overflow: hidden; background: #1C1C1E }
  header { padding: 32px; background: linear-gradient(160deg, #6258F5, #B04FC9); font: 700 36px/44px ui-rounded, system-ui, sans-serif }
  header span { display: block; margin-top: 12px; font-size: 64px; line-height: 72px }
  section { padding: 32px 24px 24px }
  h1 { margin: 0; font-size: 26px; line-height: 32px }
  p { margin: 12px 0 24px; color: #E8E8E8 }
  button { width: 100%; margin-bottom: 24px; padding: 16px; border: 0; border-radius: 999px; background: #6258F5; color: #fff; font: 700 17px/22px system-ui, sans-serif; cursor: pointer }
  button:active { opacity: .8 }
  small, a { color: #9A9AA0 }
</style>
<main>
  <header>Poppet<span aria-hidden="true">${emoji}</span></header>
  <section>
    <h1>${heading}</h1>
    <p>${text}</p>
    ${form}
    <small>Questions? <a href="mailto:${address}">${address}</a></small>
  </section>
</main>
</html>`;
}
