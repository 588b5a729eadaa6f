import { requireWhatsAppSettings } from '../platform/whatsapp';
import { platformOptions } from './options';
import { runServer, type ListenOptions } from './run-server';

export function serve(options: ListenOptions): Promise<void> {
  const platform = platformOptions(options);
  requireWhatsAppSettings(platform.config);
  return runServer({ ...platform, mode: 'production' }, options, {
    onListening: ({ log }, url) => log.info({ url }, 'listening'),
  });
}
