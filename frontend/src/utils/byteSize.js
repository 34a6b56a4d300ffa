const BYTES_PER_MEGABYTE = 1_000_000;
const MIN_SHOWN_MEGABYTES = 0.1;

/** 640000 gives "0.6 MB", with a no-break space. */
export function formatByteSize(byteSize) {
  return `${Math.max(MIN_SHOWN_MEGABYTES, byteSize / BYTES_PER_MEGABYTE).toFixed(1)}\u00a0MB`;
}
