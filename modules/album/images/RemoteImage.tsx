import { Image, type ImageContentFit } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useSessionState } from '@/hooks/useSessionState';

type RemoteImageProps = {
  /** A photo's `mediaUrl` or `thumbUrl`. Pass it as `key` too, which resets the retries. */
  url: string;
  contentFit: ImageContentFit;
  /** Shown from a failed download until the next attempt. */
  fallback?: ReactNode;
};

const INITIAL_RETRY_DELAY_MS = 1_000;

/** Fills its parent. The cache key holds no host or token, so it stays valid across sessions. */
export function RemoteImage({ url, contentFit, fallback }: RemoteImageProps) {
  const { session } = useServices();
  const [retryCount, setRetryCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const canRetry = useSessionState((state) => hasFailed && state.syncFailure === null);
  const source = { ...session.getMediaSource(url), cacheKey: url };

  useEffect(() => {
    if (!canRetry) return;
    const timer = setTimeout(
      () => {
        setHasFailed(false);
        setRetryCount(retryCount + 1);
      },
      INITIAL_RETRY_DELAY_MS * 2 ** retryCount,
    );
    return () => clearTimeout(timer);
  }, [canRetry, retryCount]);

  if (hasFailed) return fallback;

  return (
    <Image
      accessibilityLabel=""
      source={source}
      contentFit={contentFit}
      cachePolicy="memory-disk"
      draggable={false}
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}
