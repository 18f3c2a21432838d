import { SIGN_UP_COINS, INVITE_LIFETIME_DAYS } from '@poppet/core';
import type { Email, Environment } from '../context';
import { renderInviteHtml, type InviteContent } from './inviteHtml';

interface InviteEmailOptions {
  to: string;
  displayName: string;
  optOutUrl: string;
}

/**
 * Mail clients turn "prize.example" into a link. U+2024 looks like a full stop but ends no domain
 * label, and a pasted name normalizes back to the original.
 */
export function preventAutoLink(displayName: string): string {
  return displayName.replaceAll('.', '\u2024');
}

export function buildInviteEmail(
  { appDownloadUrl, supportEmail }: Pick<Environment, 'appDownloadUrl' | 'supportEmail'>,
  { to, displayName, optOutUrl }: InviteEmailOptions,
): Email {
  const downloadUrl = new URL(appDownloadUrl);
  downloadUrl.searchParams.set('inviter', displayName);
  const inviterName = preventAutoLink(displayName);

  const content: InviteContent = {
    inviterName,
    downloadUrl: downloadUrl.href,
    optOutUrl,
    heading: `${inviterName} invited you to Poppet`,
    description:
      'Poppet is the messenger where your avatars act out the chat. Hug, poke, hand over a kitten, or move the whole conversation to Paris. Free, with no ads.',
    instructions: `Sign up with this address within ${INVITE_LIFETIME_DAYS} days, and ${inviterName}'s friend request will be waiting. With another address, enter “${inviterName}” under “Who invited you?”. You start with ${SIGN_UP_COINS} coins.`,
    footer: `You got this e-mail because ${inviterName} entered your address in Poppet. If you don't know them, you can ignore it. Questions? Write to ${supportEmail}.`,
  };
  const paragraphs = [
    content.heading,
    content.description,
    `Get Poppet: ${content.downloadUrl}`,
    content.instructions,
    content.footer,
    `Stop all Poppet invites: ${optOutUrl}`,
  ];
  return {
    to,
    subject: content.heading,
    text: paragraphs.join('\n\n'),
    unsubscribeUrl: optOutUrl,
    html: renderInviteHtml(content),
  };
}
