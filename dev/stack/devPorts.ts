/**
 * `DEV_PORTS` holds the fixed ports of `npm run dev`. The other services listen on ephemeral ports.
 */
export const DEV_PORTS = {
  api: 3000,
  basemap: 3001,
  insurerControl: 3002,
};
