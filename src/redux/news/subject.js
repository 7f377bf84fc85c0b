export const newsSubject = {};
