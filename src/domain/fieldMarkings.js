export const FIELD_WIDTH_FEET = 160;

export const FIELD_MARKINGS = {
  highSchool: { hashSpacingFeet: 53 + 4 / 12, postWidthFeet: 23 + 4 / 12 },
  college: { hashSpacingFeet: 40, postWidthFeet: 18.5 },
  pro: { hashSpacingFeet: 18.5, postWidthFeet: 18.5 },
};
