/** Fixed ports of `npm run dev`. Its other services listen on ephemeral ports. */
export const DEV_PORTS = {
  api: 3000,
  basemap: 3001,
  insurerControl: 3002,
};
