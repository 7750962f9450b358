import type { CSSProperties } from 'react';

/** Shows the app in a phone-sized iframe, so that window dimensions, sheets and modals match a phone's. */
export function PhoneFrame() {
  return (
    <main style={styles.page}>
      <div style={styles.phone}>
        <iframe
          title="Rackless"
          src={window.location.href}
          allow="geolocation; clipboard-write"
          style={styles.screen}
        />
        <div style={styles.notch} />
        <div style={styles.homeIndicator} />
      </div>
      <p style={styles.caption}>Rackless preview. The campgrounds, reviews and prices are sample data.</p>
    </main>
  );
}

const overlay: CSSProperties = { position: 'absolute', left: '50%', translate: '-50%', borderRadius: 20 };

const styles = {
  page: { flex: 1, display: 'grid', placeContent: 'center', justifyItems: 'center', background: '#D9DCD6' },
  phone: { position: 'relative', padding: 10, borderRadius: 54, background: '#111412' },
  screen: { display: 'block', width: 390, height: 'min(844px, 100vh - 84px)', border: 0, borderRadius: 44 },
  notch: { ...overlay, top: 20, width: 110, height: 30, background: '#111412' },
  homeIndicator: { ...overlay, bottom: 18, width: 134, height: 5, background: '#828B86' },
  caption: { margin: '12px 0 0', color: '#4F5752', font: '14px system-ui, sans-serif' },
} satisfies Record<string, CSSProperties>;
