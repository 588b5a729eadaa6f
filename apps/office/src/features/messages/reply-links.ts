import type { ContactMessage } from '@carpool/contract/office/schemas';
import { COUNTRIES } from '@carpool/rules/country';
import { formatPhone, normalisePhone } from '@carpool/rules/phone';
import { z } from 'zod';

interface ReplyLink {
  by: 'email' | 'whatsApp';
  to: string;
  href: string;
}

/** Ways to answer. A number without its dial code may be in either country, so both are offered. */
export function replyLinks({
  replyTo,
  sender,
  subject,
}: Pick<ContactMessage, 'replyTo' | 'sender' | 'subject'>): ReplyLink[] {
  const typed = replyTo ?? '';
  if (z.email().safeParse(typed).success) {
    return [
      {
        by: 'email',
        to: typed,
        href: `mailto:${typed}?subject=${encodeURIComponent(`Re: ${subject}`)}`,
      },
    ];
  }
  const given = COUNTRIES.flatMap((country) => normalisePhone(typed, country) ?? []);
  const phones =
    sender && (given.length === 0 || given.includes(sender.phone)) ? [sender.phone] : given;
  return [...new Set(phones)].map((phone) => ({
    by: 'whatsApp',
    to: formatPhone(phone),
    href: `https://wa.me/${phone.slice(1)}`,
  }));
}
