export const createFakeDateTimePicker = () => ({});
