/** Joins the non-empty parts of a subtitle with middle dots. */
export const joinDetails = (
  ...parts: (string | false | null | undefined)[]
): string => parts.filter(Boolean).join(' · ');
