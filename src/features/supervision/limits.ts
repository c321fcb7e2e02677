export const MAX_NAME_LENGTH = 80;
export const MAX_TEXT_LENGTH = 20_000;
export const MAX_MEMBER_COUNT = 50;
