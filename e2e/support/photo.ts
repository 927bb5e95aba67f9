import sharp from 'sharp';

const SUNRISE = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300" preserveAspectRatio="none">
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#4f7bb0"/><stop offset=".6" stop-color="#f8c98a"/></linearGradient>
  <rect width="400" height="300" fill="url(#sky)"/><circle cx="275" cy="158" r="24" fill="#fff6dc"/>
  <path d="M0 170Q90 130 190 168T400 160V300H0Z" fill="#6d8468"/><path d="M0 205Q120 165 210 186T400 190V300H0Z" fill="#47633f"/>
  <path d="M200 184h12l70 116H120Z" fill="#56535c"/><path d="M206 192l-5 108" stroke="#f3e6c0" stroke-width="2" stroke-dasharray="9 9"/>
</svg>`;

/** A drawn sunrise as a file for a picker. It is always named .jpg, whatever its bytes. */
export async function photoFile({ width = 2400, height = 1800, format = 'jpeg' as 'jpeg' | 'png' } = {}) {
  const buffer = await sharp(Buffer.from(SUNRISE)).resize(width, height, { fit: 'fill' }).toFormat(format).toBuffer();
  return { name: 'sunrise.jpg', mimeType: 'image/jpeg', buffer };
}
