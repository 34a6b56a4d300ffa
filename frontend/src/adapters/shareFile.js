export function shareFile() {}
