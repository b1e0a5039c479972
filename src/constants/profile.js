export const REGIONS = ['england', 'scotland', 'wales', 'northern_ireland', 'ireland'];

export const BUYER_TYPES = ['first_time', 'moving_up', 'downsizing', 'investor'];

export const MAX_DISPLAY_NAME_LENGTH = 80;
