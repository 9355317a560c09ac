import { useEffect } from 'react';

import { dismissBanner, type Banner } from './shellStore';

type NotificationBannerProps = { banner: Banner };

const VISIBLE_DURATION_MS = 10_000;

export function NotificationBanner({ banner }: NotificationBannerProps) {
  useEffect(() => {
    const timer = setTimeout(dismissBanner, VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner]);

  function handleTap() {
    dismissBanner();
    banner.onTap();
  }

  return (
    <div role="alert" aria-label="System notification" className="shell-banner">
      <button onClick={handleTap}>
        <strong>{banner.title}</strong>
        {banner.body}
      </button>
      <button aria-label="Clear notification" onClick={dismissBanner}>
        Clear
      </button>
    </div>
  );
}
