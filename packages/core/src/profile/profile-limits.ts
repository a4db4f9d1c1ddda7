export const PROFILE_LIMITS = {
  displayNameLength: 50,
  headlineLength: 100,
  companyLength: 100,
  messageLength: 500,
  linkLabelLength: 50,
  linkCount: 10,
  socialCount: 10,
  phoneCount: 5,
  emailCount: 5,
  jsonBytes: 4_096,
} as const;
