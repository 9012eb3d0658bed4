// Every browser on iOS is Safari underneath, and none of them calls itself "Chrome".
const inSafari = /Safari\//.test(navigator.userAgent) && !/Chrom|Android/.test(navigator.userAgent)

export const mayBeEvicted: boolean = inSafari && !window.matchMedia('(display-mode: standalone)').matches
