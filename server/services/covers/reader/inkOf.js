// Measures how much a level strip looks like a line of writing, in any script: two tones, and many
// strokes along its middle but few along its edge. Concrete and cracks have neither.

const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

function varianceOf(values) {
  const centre = mean(values);
  return values.reduce((sum, value) => sum + (value - centre) ** 2, 0) / values.length;
}

/** Orange on grey can vanish in greyscale, so this takes the colour that varies most. */
function clearestChannel({ data, width, height, channels }) {
  return Array.from({ length: channels }, (_, channel) => {
    const tones = new Uint8Array(width * height).map((_, at) => data[at * channels + channel]);
    return { tones, variance: varianceOf(tones) };
  }).reduce((best, each) => (each.variance > best.variance ? each : best));
}

/** Otsu's threshold, and the variance that it explains. */
function splitTones(tones) {
  const counts = new Uint32Array(256);
  for (const tone of tones) counts[tone]++;
  const centre = mean(tones);
  let [share, sum, best] = [0, 0, { threshold: 0, explained: 0 }];
  counts.forEach((count, tone) => {
    share += count / tones.length;
    sum += (tone * count) / tones.length;
    const explained = (centre * share - sum) ** 2 / (share * (1 - share));
    if (share < 0.999 && explained > best.explained) best = { threshold: tone, explained };
  });
  return best;
}

/** @returns `twoToned` from 0 to 1, and the strokes that a level line crosses. */
module.exports = function inkOf(strip) {
  const { width, height } = strip;
  const { tones, variance } = clearestChannel(strip);
  const { threshold, explained } = splitTones(tones);

  function strokesAt(fraction) {
    const start = Math.floor(fraction * height) * width;
    let crossings = 0;
    for (let at = start + 1; at < start + width; at++) {
      if (tones[at] > threshold !== tones[at - 1] > threshold) crossings++;
    }
    return crossings / 2;
  }

  return {
    twoToned: explained / (variance || 1),
    strokes: Math.max(...[0.35, 0.45, 0.55, 0.65].map(strokesAt)),
    edgeStrokes: Math.min(...[0.03, 0.97].map(strokesAt)),
  };
};
