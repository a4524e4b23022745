/** Stored with each analysis. Raise it whenever results change, so that saved ones are worked out again. */
export const ENGINE_VERSION = 2;
