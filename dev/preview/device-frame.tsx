import './device-frame.css';

import { type PropsWithChildren, useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import { useRecentStatementCount } from '../stand-ins/browser-databases';
import { DEVICES } from './devices';
import { previewServices, useDeviceEvent } from './preview-services';
import { usePreviewSettings } from './preview-settings';

const MAX_WATCH_SCALE = 2;
/** The window height that the bezel and the margins around it need. */
const VERTICAL_MARGIN_PX = 72;

function turnCrown(event: WheelEvent): void {
  // The browser must not scroll the list too. A wheel click is about 100 px, and a list row about 50 dp.
  event.preventDefault();
  previewServices.crown.emit({ deltaDp: event.deltaY / 2 });
}

function DeviceEventBanner() {
  const { description, sequenceNumber } = useDeviceEvent();
  // A new key restarts the animation that shows and then hides the banner.
  return (
    <div className="device-event" role="status" aria-label="Device event">
      {description && <p key={sequenceNumber}>{description}</p>}
    </div>
  );
}

export function DeviceFrame({ children }: PropsWithChildren) {
  const device = usePreviewSettings((settings) => DEVICES[settings.deviceId]);
  const isActualSize = usePreviewSettings((settings) => settings.isActualSize);
  const isStorageBusy = useRecentStatementCount((count) => count > 0);
  const windowHeight = useWindowDimensions().height;
  const screenRef = useRef<HTMLElement>(null);
  const { shape, width, height, insets } = device;
  const isWatch = shape !== 'phone';
  const fittedScale = Math.min(isWatch ? MAX_WATCH_SCALE : 1, (windowHeight - VERTICAL_MARGIN_PX) / height);

  useEffect(() => {
    const screen = screenRef.current;
    if (isWatch) screen?.addEventListener('wheel', turnCrown, { passive: false });
    return () => screen?.removeEventListener('wheel', turnCrown);
  }, [isWatch]);

  return (
    <main>
      <div
        className={`device ${shape}`}
        data-has-home-button={!isWatch && insets.bottom === 0}
        style={{ scale: String(isActualSize ? 1 : fittedScale) }}
      >
        {isWatch && <div className="strap" />}
        <div className="case">
          <section
            ref={screenRef}
            className="screen"
            aria-label="Device screen"
            aria-busy={isStorageBusy}
            style={{ width, height }}
          >
            {children}
          </section>
        </div>
      </div>
      <DeviceEventBanner />
    </main>
  );
}
