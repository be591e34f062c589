// Colour roles of drawings and video, which are the same in both themes.
export const drawingColors = {
  onAvatar: '#FFFFFF',
  onTurf: '#FFFFFF',
  translucentFill: 'rgba(255, 255, 255, 0.12)',
  turfCell: 'rgba(255, 255, 255, 0.08)',
  turfCellOutline: 'rgba(255, 255, 255, 0.22)',
  ball: '#96471F',
  madeMarker: '#0F7A4A',
  missMarker: '#C22F2A',
  missPath: '#FFB4AB',
  skyHorizon: '#244DA8',
  stands: '#142C63',
  videoBackground: '#000000',
  onVideo: '#FFFFFF',
  // Ordered from the lowest count to the highest.
  heatLevels: [
    { fill: '#4A7D3C', text: '#FFFFFF' },
    { fill: '#93A645', text: '#1F1800' },
    { fill: '#CBB93C', text: '#1F1800' },
    { fill: '#FFC933', text: '#1F1800' },
  ],
};
