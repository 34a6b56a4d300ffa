import { findRoot } from '@ascentile/content/authoring';

export default {
  difficulty: 0.7,
  variants: [
    { speed: 20, postSeconds: 8, tunnelSeconds: 32 },
    { speed: 25, postSeconds: 6, tunnelSeconds: 30 },
    { speed: 15, postSeconds: 12, tunnelSeconds: 36 },
    { speed: 30, postSeconds: 7, tunnelSeconds: 35 },
    { speed: 18, postSeconds: 10, tunnelSeconds: 40 },
  ],
  build({ speed, postSeconds, tunnelSeconds }) {
    const extra = tunnelSeconds - postSeconds;
    const tunnel = speed * extra;
    return {
      stem: `A train moving at a constant speed takes ${postSeconds} seconds to pass a signal post. From the moment its front enters a tunnel ${tunnel} meters long until its rear leaves the tunnel, ${tunnelSeconds} seconds pass. How many meters long is the train?`,
      answer: speed * postSeconds,
      solution: `Passing the post, the train covers its own length. Clearing the tunnel, it covers its own length plus ${tunnel} meters. The extra ${tunnel} meters take ${extra} seconds, so its speed is ${speed} meters per second and its length is ${speed} × ${postSeconds} = ${speed * postSeconds} meters.`,
      distractors: [
        [
          (tunnel * postSeconds) / tunnelSeconds,
          `has the train cover only the tunnel's length in ${tunnelSeconds} seconds.`,
        ],
        [speed * tunnelSeconds, 'is the length of the train and the tunnel together.'],
        [
          tunnel - speed * postSeconds,
          'is the amount by which the tunnel is longer than the train.',
        ],
        [
          (tunnel * postSeconds) / (extra - postSeconds),
          "adds the train's length at both ends of the tunnel.",
        ],
        [speed, "is the train's speed in meters per second."],
      ],
    };
  },
  verify({ speed, postSeconds, tunnelSeconds }) {
    const tunnel = speed * (tunnelSeconds - postSeconds);
    return findRoot((length) => length / postSeconds - (length + tunnel) / tunnelSeconds, 1, 2000);
  },
};
