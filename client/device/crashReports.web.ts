// The web build sends no crash reports: its security policy lets it reach its own server alone.
export function reportCrash(): void {}
