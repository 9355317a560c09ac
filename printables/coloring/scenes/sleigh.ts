import type { Scene } from '../scene';
import { INDOOR, OUTDOOR, SKY } from './candidates';

const NIGHT_FLIGHT: Scene = {
  backdrop: 'hills',
  simple: {
    horizonY: 236,
    slots: [
      [SKY.night, 160, 28, 1],
      [['santaSleigh', 'bearSleigh'], 102, 204, 0.92, { rotation: -8 }],
      [OUTDOOR.homes, 150, 254, 0.68],
      [OUTDOOR.trees, 28, 256, 0.6],
    ],
  },
  medium: {
    horizonY: 220,
    slots: [
      [SKY.night, 158, 28, 1],
      [SKY.nightClouds, 40, 20, 0.9],
      [['flyingReindeer'], 159, 138, 0.76, { rotation: -10 }],
      [['santaSleigh', 'bearSleigh'], 77, 196, 0.76, { rotation: -10 }],
      [SKY.clouds, 162, 166, 0.72],
      [OUTDOOR.homes, 148, 253, 0.74],
      [OUTDOOR.trees, 95, 254, 0.62],
      [OUTDOOR.homes, 38, 255, 0.62],
    ],
  },
  detailed: {
    horizonY: 208,
    slots: [
      [SKY.night, 160, 26, 0.92],
      [SKY.nightClouds, 86, 17, 0.78],
      [SKY.sparkles, 124, 44, 0.5],
      [['flyingReindeer'], 159, 130, 0.76, { rotation: -10 }],
      [['santaSleigh', 'bearSleigh'], 77, 188, 0.76, { rotation: -10 }],
      [SKY.sparkles, 176, 140, 0.45],
      [SKY.clouds, 152, 156, 0.62],
      [SKY.sparkles, 18, 18, 0.55],
      [OUTDOOR.trees, 128, 220, 0.5],
      [OUTDOOR.trees, 62, 246, 0.46],
      [OUTDOOR.towers, 168, 248, 0.68],
      [OUTDOOR.houses, 28, 254, 0.62],
      [OUTDOOR.houses, 100, 255, 0.62],
      [OUTDOOR.trees, 138, 256, 0.5],
    ],
  },
};

const FOREST_RIDE: Scene = {
  backdrop: 'hills',
  simple: {
    horizonY: 150,
    slots: [
      [SKY.day, 162, 28, 1],
      [SKY.clouds, 32, 24, 0.9],
      [OUTDOOR.trees, 20, 158, 1.15],
      [['santaSleigh', 'reindeerSleigh', 'bearSleigh'], 95, 250, 1.02],
    ],
  },
  medium: {
    horizonY: 118,
    slots: [
      [SKY.day, 28, 28, 1],
      [SKY.clouds, 100, 24, 0.95],
      [OUTDOOR.trees, 22, 130, 0.85],
      [OUTDOOR.trees, 164, 128, 1.05],
      [['santaSleigh', 'reindeerSleigh', 'bearSleigh'], 78, 236, 0.84],
      [OUTDOOR.animals, 165, 253, 0.72],
      [OUTDOOR.undergrowth, 24, 257, 0.62],
      [['snowflake', 'cloud'], 162, 22, 0.62],
    ],
  },
  detailed: {
    horizonY: 100,
    slots: [
      [SKY.day, 162, 24, 0.85],
      [SKY.clouds, 96, 20, 0.85],
      [['snowflake', 'cloud'], 26, 20, 0.6],
      [OUTDOOR.trees, 20, 116, 0.8],
      [OUTDOOR.trees, 52, 104, 0.6],
      [OUTDOOR.trees, 128, 110, 0.66],
      [OUTDOOR.homes, 162, 118, 0.64],
      [['reindeer'], 160, 206, 0.74],
      [['santaSleigh', 'reindeerSleigh', 'bearSleigh'], 68, 222, 0.74],
      [OUTDOOR.undergrowth, 20, 255, 0.68],
      [OUTDOOR.undergrowth, 58, 255, 0.68],
      [OUTDOOR.undergrowth, 96, 255, 0.68],
      [OUTDOOR.animals, 134, 255, 0.6],
      [OUTDOOR.animals, 169, 255, 0.62],
    ],
  },
};

const LOADING_UP: Scene = {
  backdrop: 'mountains',
  simple: {
    horizonY: 138,
    slots: [
      [SKY.night, 26, 26, 0.95],
      [SKY.sparkles, 166, 26, 0.85],
      [['santaSleigh', 'reindeerSleigh', 'bearSleigh'], 92, 234, 1],
      [INDOOR.toys, 158, 255, 0.8],
    ],
  },
  medium: {
    horizonY: 116,
    slots: [
      [SKY.night, 162, 26, 0.95],
      [SKY.nightClouds, 36, 24, 1],
      [OUTDOOR.polarPosts, 170, 190, 0.9],
      [['santaSleigh', 'reindeerSleigh', 'bearSleigh'], 78, 228, 0.82],
      [INDOOR.gifts, 26, 255, 0.7],
      [INDOOR.toys, 116, 255, 0.68],
      [['penguin', 'teddy'], 164, 254, 0.78],
      [SKY.sparkles, 104, 26, 0.62],
    ],
  },
  detailed: {
    horizonY: 94,
    slots: [
      [SKY.night, 26, 21, 0.76],
      [SKY.nightClouds, 96, 20, 0.88],
      [SKY.sparkles, 164, 18, 0.58],
      [SKY.sparkles, 132, 38, 0.42],
      [OUTDOOR.polarHomes, 32, 124, 0.68],
      [OUTDOOR.trees, 170, 126, 0.62],
      [OUTDOOR.polarPosts, 174, 208, 0.72],
      [OUTDOOR.trees, 14, 190, 0.6],
      [['santaSleigh', 'reindeerSleigh', 'bearSleigh'], 94, 222, 0.74],
      [INDOOR.gifts, 22, 250, 0.7],
      [INDOOR.toys, 58, 256, 0.6],
      [INDOOR.smallToys, 94, 255, 0.66],
      [INDOOR.toys, 128, 256, 0.6],
      [['penguin', 'teddy'], 166, 254, 0.68],
    ],
  },
};

const VILLAGE_VISIT: Scene = {
  backdrop: 'street',
  simple: {
    horizonY: 144,
    slots: [
      [SKY.night, 26, 26, 0.95],
      [OUTDOOR.towers, 164, 152, 1.05],
      [SKY.sparkles, 124, 20, 0.65],
      [['santaSleigh', 'reindeerSleigh'], 88, 251, 1],
    ],
  },
  medium: {
    horizonY: 126,
    slots: [
      [SKY.night, 28, 26, 0.92],
      [SKY.nightClouds, 100, 24, 1],
      [OUTDOOR.houses, 32, 136, 0.76],
      [OUTDOOR.towers, 162, 140, 1],
      [SKY.sparkles, 168, 18, 0.55],
      [OUTDOOR.posts, 172, 222, 0.8],
      [['santaSleigh', 'reindeerSleigh'], 76, 250, 0.84],
      [OUTDOOR.smallThings, 166, 255, 0.8],
    ],
  },
  detailed: {
    horizonY: 104,
    slots: [
      [SKY.night, 126, 22, 0.76],
      [SKY.nightClouds, 66, 18, 0.8],
      [SKY.sparkles, 18, 16, 0.48],
      [SKY.sparkles, 172, 16, 0.48],
      [OUTDOOR.towers, 22, 116, 0.78],
      [OUTDOOR.houses, 68, 110, 0.66],
      [OUTDOOR.trees, 108, 108, 0.52],
      [OUTDOOR.houses, 158, 116, 0.74],
      [OUTDOOR.posts, 18, 204, 0.78],
      [OUTDOOR.trees, 48, 160, 0.55],
      [['santaSleigh', 'reindeerSleigh'], 120, 246, 0.76],
      [OUTDOOR.neighbors, 22, 254, 0.66],
      [OUTDOOR.smallThings, 44, 212, 0.6],
      [['gift', 'bird'], 52, 256, 0.58],
    ],
  },
};

export const SLEIGH_SCENES = [NIGHT_FLIGHT, FOREST_RIDE, LOADING_UP, VILLAGE_VISIT];
