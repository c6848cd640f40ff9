// Browsers have no haptics, and they refuse a vibration that no tap preceded.
export function playNudgeHaptic(): void {}

export function playMatchHaptic(): void {}
