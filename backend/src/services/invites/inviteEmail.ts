import { SIGN_UP_COINS } from '@poppet/core';
import type { Email, Environment } from '../context';
import { renderInviteHtml, type InviteContent } from './inviteHtml';

export function buildInviteEmail(
  { appDownloadUrl, supportEmail }: Pick<Environment, 'appDownloadUrl' | 'supportEmail'>,
  to: string,
  inviterName: string,
): Email {
  const downloadUrl = new URL(appDownloadUrl);
  downloadUrl.searchParams.set('inviter', inviterName);

  const content: InviteContent = {
    inviterName,
    downloadUrl: downloadUrl.href,
    heading: `${inviterName} invited you to Poppet`,
    description:
      'Poppet is the messenger where your avatars act out the chat. Hug, poke, hand over a kitten, or move the whole conversation to Paris. Free, with no ads.',
    instructions: `Sign up with this address, or enter “${inviterName}” under “Who invited you?”, and you'll find each other right away. You start with ${SIGN_UP_COINS} coins.`,
    footer: `You got this e-mail because ${inviterName} entered your address in Poppet. If you don't know them, you can ignore it. Questions? Write to ${supportEmail}.`,
  };
  const paragraphs = [
    content.heading,
    content.description,
    `Get Poppet: ${content.downloadUrl}`,
    content.instructions,
    content.footer,
  ];
  return {
    to,
    subject: content.heading,
    text: paragraphs.join('\n\n'),
    html: renderInviteHtml(content),
  };
}
