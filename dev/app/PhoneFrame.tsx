import './preview.css';

import type { ReactElement } from 'react';

import { colors } from '@/lib/theme';

const MIN_DESKTOP_WIDTH_PX = 600;

export function isDesktopWindow(): boolean {
  return window.innerWidth >= MIN_DESKTOP_WIDTH_PX;
}

/** Loads this page again in an iframe, so that the app measures a window of a phone's size. */
export function PhoneFrame(): ReactElement {
  return (
    <main style={{ flex: 1, display: 'grid', placeItems: 'center', background: colors.muted }}>
      <iframe
        title="Riffcue"
        src={location.href}
        onLoad={(event) => event.currentTarget.focus()}
        style={{
          boxSizing: 'content-box',
          width: 390,
          height: 'min(844px, 100vh - 48px)',
          border: `8px solid ${colors.black}`,
          borderRadius: 36,
          background: colors.background,
        }}
      />
    </main>
  );
}
