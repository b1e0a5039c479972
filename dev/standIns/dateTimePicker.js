export const dateTimePicker = {};
