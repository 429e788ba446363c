/** The highest error correction, and the white border, in modules, that the standard asks for. */
export const qrFormat = { errorCorrectionLevel: 'H', margin: 4 } as const;
