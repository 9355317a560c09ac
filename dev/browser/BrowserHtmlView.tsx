import type { HtmlViewProps } from '@/services/device/platform';

export function BrowserHtmlView({ html, accessibilityLabel }: HtmlViewProps) {
  return (
    <iframe
      title={accessibilityLabel}
      sandbox="allow-same-origin"
      srcDoc={html}
      style={frameStyle}
    />
  );
}

const frameStyle = { flex: 1, width: '100%', minHeight: 0, border: 0 };
