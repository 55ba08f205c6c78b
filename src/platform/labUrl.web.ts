export const labUrl = [location.origin, process.env.EXPO_BASE_URL, '/lab'].join('');
