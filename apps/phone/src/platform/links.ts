import { Linking } from 'react-native';

/** Hands an address to the app that handles it. Resolves to false if the phone has none. */
export const openLink = (url: string): Promise<boolean> =>
  Linking.openURL(url).then(
    () => true,
    () => false,
  );

export const callLink = (phone: string): string => `tel:${phone.replace(/[^+\d]/g, '')}`;

export const whatsAppLink = (phone: string, text?: string): string =>
  `https://wa.me/${phone.replace(/\D/g, '')}${text ? `?text=${encodeURIComponent(text)}` : ''}`;
