import escapeHtml from 'escape-html';

/** Plain text. `renderInviteHtml` escapes every value. */
export interface InviteContent {
  inviterName: string;
  downloadUrl: string;
  optOutUrl: string;
  heading: string;
  description: string;
  instructions: string;
  footer: string;
}

const FONT_FAMILY = "-apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const TABLE_ATTRIBUTES = 'role="presentation" width="100%" cellpadding="0" cellspacing="0"';
const BUBBLE_COLORS = {
  left: 'background:#FFFFFF;color:#111111',
  right: 'background:#221F4D;color:#FFFFFF',
};

function renderBubble(side: keyof typeof BUBBLE_COLORS, emoji: string, text: string): string {
  return `<div style="margin-top:8px;text-align:${side}">
    <span style="display:inline-block;padding:8px 18px 8px 12px;border-radius:22px;font-size:15px;font-weight:600;${BUBBLE_COLORS[side]}">
      <span style="font-size:26px;vertical-align:middle">${emoji}</span>&nbsp;
      <span style="vertical-align:middle">${escapeHtml(text)}</span>
    </span>
  </div>`;
}

/** Uses tables and inline styles, and no images, because mail clients drop or block the rest. */
export function renderInviteHtml(content: InviteContent): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width,initial-scale=1">
  <meta name="format-detection" content="telephone=no,address=no,date=no">
  <meta name="color-scheme" content="dark">
  <title>${escapeHtml(content.heading)}</title>
</head>
<body style="margin:0;background:#000000">
  <table ${TABLE_ATTRIBUTES} style="background:#000000"><tr><td align="center" style="padding:24px 12px">
    <table ${TABLE_ATTRIBUTES} style="max-width:480px;font-family:${FONT_FAMILY};text-align:center">
      <tr><td style="padding:32px 24px;border-radius:24px 24px 0 0;background-color:#6258F5;background-image:linear-gradient(160deg,#6258F5,#B04FC9)">
        <div style="font-family:ui-rounded,'Arial Rounded MT Bold',${FONT_FAMILY};font-size:44px;font-weight:700;color:#FFFFFF">Poppet</div>
        <div style="margin:4px 0 24px;font-size:16px;color:#FFFFFF">Don't just say it. Act it out.</div>
        ${renderBubble('left', '👋', `${content.inviterName} waved at you`)}
        ${renderBubble('right', '🤗', `You hugged ${content.inviterName}`)}
        ${renderBubble('left', '🐈', `${content.inviterName} sent you a kitten`)}
      </td></tr>
      <tr><td style="padding:32px 24px;border-radius:0 0 24px 24px;background:#1C1C1E">
        <h1 style="margin:0;font-size:26px;line-height:32px;color:#FFFFFF">${escapeHtml(content.heading)}</h1>
        <p style="margin:12px 0 24px;font-size:16px;line-height:24px;color:#E8E8E8">${escapeHtml(content.description)}</p>
        <a href="${escapeHtml(content.downloadUrl)}" style="display:block;padding:16px;border-radius:999px;background:#6258F5;font-size:17px;font-weight:700;color:#FFFFFF;text-decoration:none">Get Poppet</a>
        <p style="margin:24px 0 0;font-size:14px;line-height:21px;color:#9A9AA0">${escapeHtml(content.instructions)}</p>
      </td></tr>
      <tr><td style="padding:24px;font-size:12px;line-height:18px;color:#9A9AA0">${escapeHtml(content.footer)}<br><br>
        <a href="${escapeHtml(content.optOutUrl)}" style="color:#9A9AA0">Stop all Poppet invites</a></td></tr>
    </table>
  </td></tr></table>
</body>
</html>`;
}
