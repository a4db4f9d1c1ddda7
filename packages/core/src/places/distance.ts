/** Degrees on the WGS 84 ellipsoid. */
export type LatLng = { lat: number; lng: number };

const EQUATORIAL_RADIUS_METERS = 6_378_137;
const FLATTENING = 1 / 298.257223563;
const POLAR_RADIUS_METERS = EQUATORIAL_RADIUS_METERS * (1 - FLATTENING);
const SECOND_ECCENTRICITY_SQUARED = (EQUATORIAL_RADIUS_METERS / POLAR_RADIUS_METERS) ** 2 - 1;
const CONVERGENCE_RADIANS = 1e-12;
const MAX_ITERATION_COUNT = 100;

/**
 * The geodesic distance by Vincenty's inverse formula (1975), whose symbols name the variables.
 * A spherical formula errs by up to 0.84 m in 150 m. This one errs by less than 1 mm, except for
 * nearly antipodal points, where the iteration does not converge and the error is below 1%.
 */
export function getDistanceMeters(from: LatLng, to: LatLng): number {
  const fromLatitude = getReducedLatitude(from.lat);
  const toLatitude = getReducedLatitude(to.lat);
  const longitudeDifference = toRadians(to.lng - from.lng);

  let lambda = longitudeDifference;
  let arc = getArc(fromLatitude, toLatitude, lambda);
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const previousLambda = lambda;
    lambda = longitudeDifference + getLongitudeCorrection(arc);
    arc = getArc(fromLatitude, toLatitude, lambda);
    if (Math.abs(lambda - previousLambda) < CONVERGENCE_RADIANS) break;
  }
  return getGeodesicLengthMeters(arc);
}

/** A great-circle arc on the auxiliary sphere. */
interface Arc {
  /** The angular length. */
  sigma: number;
  /** The sine of the azimuth at the equator. */
  sinAlpha: number;
  /** The cosine of twice the angle from the equator to the midpoint. */
  cos2SigmaM: number;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

function getReducedLatitude(lat: number): number {
  return Math.atan((1 - FLATTENING) * Math.tan(toRadians(lat)));
}

function getArc(u1: number, u2: number, lambda: number): Arc {
  const { sin, cos } = Math;
  const sinSigma = Math.hypot(
    cos(u2) * sin(lambda),
    cos(u1) * sin(u2) - sin(u1) * cos(u2) * cos(lambda),
  );
  const cosSigma = sin(u1) * sin(u2) + cos(u1) * cos(u2) * cos(lambda);
  // The divisors are 0 for coincident points and for an arc along the equator.
  const sinAlpha = sinSigma === 0 ? 0 : (cos(u1) * cos(u2) * sin(lambda)) / sinSigma;
  const cosSquaredAlpha = 1 - sinAlpha ** 2;
  const cos2SigmaM =
    cosSquaredAlpha <= 0 ? 0 : cosSigma - (2 * sin(u1) * sin(u2)) / cosSquaredAlpha;
  return { sigma: Math.atan2(sinSigma, cosSigma), sinAlpha, cos2SigmaM };
}

function getLongitudeCorrection({ sigma, sinAlpha, cos2SigmaM }: Arc): number {
  const cosSquaredAlpha = 1 - sinAlpha ** 2;
  const c = (FLATTENING / 16) * cosSquaredAlpha * (4 + FLATTENING * (4 - 3 * cosSquaredAlpha));
  const series = cos2SigmaM + c * Math.cos(sigma) * (2 * cos2SigmaM ** 2 - 1);
  return (1 - c) * FLATTENING * sinAlpha * (sigma + c * Math.sin(sigma) * series);
}

function getGeodesicLengthMeters({ sigma, sinAlpha, cos2SigmaM }: Arc): number {
  const uSquared = (1 - sinAlpha ** 2) * SECOND_ECCENTRICITY_SQUARED;
  const a = 1 + (uSquared / 16_384) * (4096 + uSquared * (uSquared * (320 - 175 * uSquared) - 768));
  const b = (uSquared / 1024) * (256 + uSquared * (uSquared * (74 - 47 * uSquared) - 128));
  const series =
    Math.cos(sigma) * (2 * cos2SigmaM ** 2 - 1) -
    (b / 6) * cos2SigmaM * (4 * Math.sin(sigma) ** 2 - 3) * (4 * cos2SigmaM ** 2 - 3);
  const deltaSigma = b * Math.sin(sigma) * (cos2SigmaM + (b / 4) * series);
  return POLAR_RADIUS_METERS * a * (sigma - deltaSigma);
}
