import { useEffect, useRef } from 'react';
import { Column } from './Column.js';
import { announceText } from './useAnnouncement.js';

/** A Column whose changes a screen reader announces. `text` is its content as VoiceOver says it. */
export function LiveRegion({ text, ...props }) {
  const previousText = useRef(text);
  useEffect(() => {
    if (text !== previousText.current) announceText(text);
    previousText.current = text;
  }, [text]);

  // Without `accessible`, view flattening moves the children out of the region on Android.
  return <Column accessible aria-live="polite" {...props} />;
}
