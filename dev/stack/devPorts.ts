/** The fixed ports of the backend of `npm run dev`. Its other services take free ports. */
export const DEV_PORTS = {
  api: 3000,
  basemap: 3001,
  insurerControl: 3002,
};
