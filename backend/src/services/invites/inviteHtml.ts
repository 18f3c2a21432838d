import escapeHtml from 'escape-html';

/** Plain text. `renderInviteHtml` escapes every value. */
export interface InviteContent {
  inviterName: string;
  linkUrl: string;
  pictureUrl: string;
  optOutUrl: string;
  heading: string;
  description: string;
  instructions: string;
  code: string;
  footer: string;
}

const FONT_FAMILY = "-apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const TABLE_ATTRIBUTES = 'role="presentation" width="100%" cellpadding="0" cellspacing="0"';

/**
 * Uses tables and inline styles, because mail clients drop the rest. It reads well without the
 * picture.
 */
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
      <tr><td style="border-radius:24px 24px 0 0;background:#6258F5">
        <img src="${escapeHtml(content.pictureUrl)}" width="480" alt="${escapeHtml(content.inviterName)}'s avatar waves at you" style="display:block;width:100%;border-radius:24px 24px 0 0;font-size:17px;line-height:96px;color:#FFFFFF">
      </td></tr>
      <tr><td style="padding:32px 24px;border-radius:0 0 24px 24px;background:#1C1C1E">
        <h1 style="margin:0;font-size:26px;line-height:32px;color:#FFFFFF">${escapeHtml(content.heading)}</h1>
        <p style="margin:12px 0 24px;font-size:16px;line-height:24px;color:#E8E8E8">${escapeHtml(content.description)}</p>
        <a href="${escapeHtml(content.linkUrl)}" style="display:block;padding:16px;border-radius:999px;background:#6258F5;font-size:17px;font-weight:700;color:#FFFFFF;text-decoration:none">Accept the invite</a>
        <p style="margin:24px 0 0;font-size:14px;line-height:21px;color:#9A9AA0">${escapeHtml(content.instructions)}</p>
        <p style="margin:4px 0 0;font:700 20px/28px monospace;color:#FFFFFF;white-space:nowrap">${escapeHtml(content.code)}</p>
      </td></tr>
      <tr><td style="padding:24px;font-size:12px;line-height:18px;color:#9A9AA0">${escapeHtml(content.footer)}<br><br>
        <a href="${escapeHtml(content.optOutUrl)}" style="color:#9A9AA0">Stop all Poppet invites</a></td></tr>
    </table>
  </td></tr></table>
</body>
</html>`;
}
