export const surveyEvents = [] as const;
