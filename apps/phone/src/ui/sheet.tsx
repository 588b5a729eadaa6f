import type { ReactNode } from 'react';
import { ConfirmHost } from './confirm';
import { SheetFrame, type SheetFrameProps } from './sheet-frame';

/** A panel that rises over the screen. Its content is mounted only while it is visible. */
export function Sheet({
  visible,
  children,
  ...frame
}: SheetFrameProps & { visible: boolean }): ReactNode {
  if (!visible) return null;
  return (
    <SheetFrame {...frame}>
      {children}
      <ConfirmHost />
    </SheetFrame>
  );
}
