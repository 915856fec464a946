export const validation = {
  dateInFuture: "Choose today or an earlier date.",
  dateNotInFuture: "Choose a date after today.",
  dateRequired: "Choose a date.",
  dimensionRange: "Enter a size above 0 and up to {{maximum}} {{unit}}.",
  integerRange: "Enter a whole number from {{minimum}} to {{maximum}}.",
  nameRequired: "Enter a name.",
  noteRequired: "Write a note first.",
  tooLong: "Use {{maxLength}} characters or fewer.",
  weightRange: "Enter a weight above 0 and below {{maximum}} {{unit}}.",
} as const;
