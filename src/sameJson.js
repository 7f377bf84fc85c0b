export const sameJson = (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b);
