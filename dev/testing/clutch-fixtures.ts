/** The fields of a clutch at each stage, for a test whose date is 2027-03-03. */
export const LAID = { laidOn: "2027-01-21", eggCount: 8 };
export const INCUBATING = { ...LAID, incubationTempC: 31.5 };
export const HATCHED = { ...INCUBATING, hatchedOn: "2027-03-02", hatchlingCount: 3 };
