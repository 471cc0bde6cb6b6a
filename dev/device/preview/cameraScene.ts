function drawEye(centerX: number): string {
  return `
    <g transform="translate(${centerX} 600)">
      <path d="M-105 -85Q0 -135 105 -85" fill="none" stroke="#5B3A2E" stroke-width="18" stroke-linecap="round"/>
      <path d="M-85 0Q0 -70 85 0Q0 50 -85 0Z" fill="#FBF4F0" stroke="#3B2620" stroke-width="6"/>
      <circle cy="-5" r="29" fill="#6B4632"/>
      <circle cy="-5" r="12" fill="#160D0B"/>
    </g>`;
}

const SCENE = `
  <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600" viewBox="0 0 1200 1600">
    <rect width="1200" height="1600" fill="#6F5F63"/>
    <ellipse cx="600" cy="680" rx="430" ry="600" fill="#3B2620"/>
    <path d="M120 1600Q140 1290 470 1240V1050H730V1240Q1060 1290 1080 1600Z" fill="#D9A283"/>
    <ellipse cx="600" cy="690" rx="340" ry="450" fill="#E8B796"/>
    ${drawEye(450)}${drawEye(750)}
    <path d="M550 800Q600 830 650 800" fill="none" stroke="#C48B6C" stroke-width="10" stroke-linecap="round"/>
    <path d="M490 930Q600 890 710 930Q600 1010 490 930Z" fill="#C4626B"/>
  </svg>`;

/** What the preview's camera shows until a photo is set. */
export const CAMERA_SCENE_URL = `data:image/svg+xml;base64,${btoa(SCENE)}`;
