import { formatInviteCode, SIGN_UP_COINS, type InviteLink } from '@poppet/core';
import type { Email, Environment } from '../context';
import { renderInviteHtml, type InviteContent } from './inviteHtml';

interface InviteEmailOptions {
  to: string;
  displayName: string;
  link: InviteLink;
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
  { supportEmail }: Pick<Environment, 'supportEmail'>,
  { to, displayName, link, optOutUrl }: InviteEmailOptions,
): Email {
  const inviterName = preventAutoLink(displayName);

  const content: InviteContent = {
    inviterName,
    linkUrl: link.url,
    pictureUrl: `${link.url}/wave.gif`,
    optOutUrl,
    heading: `${inviterName} invited you to Poppet`,
    description:
      'Poppet is the messenger where your avatars act out the chat. Hug, poke, hand over a kitten, or move the whole conversation to Paris. Free, with no ads.',
    instructions: `New members start with ${SIGN_UP_COINS} coins. Already have the app? Enter this invite code:`,
    code: formatInviteCode(link.code),
    footer: `You got this e-mail because ${inviterName} entered your address in Poppet. If you don't know them, you can ignore it. Questions? Write to ${supportEmail}.`,
  };
  const paragraphs = [
    content.heading,
    content.description,
    `Accept the invite: ${content.linkUrl}`,
    `${content.instructions} ${content.code}`,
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
