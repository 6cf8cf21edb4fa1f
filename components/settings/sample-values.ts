/** The amount in every sample. It is large enough to show the group separator. */
export const SAMPLE_AMOUNT_CENTS = 123456;
