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
      [OUTDOOR.trees, 27, 255, 0.6],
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
      [SKY.nightClouds, 86, 18, 0.78],
      [SKY.sparkles, 124, 44, 0.5],
      [['flyingReindeer'], 159, 130, 0.76, { rotation: -10 }],
      [['santaSleigh', 'bearSleigh'], 77, 188, 0.76, { rotation: -10 }],
      [SKY.sparkles, 176, 137, 0.4],
      [SKY.clouds, 155, 161, 0.56],
      [SKY.sparkles, 18, 18, 0.55],
      [OUTDOOR.trees, 129, 218, 0.5],
      [OUTDOOR.trees, 63, 247, 0.46],
      [OUTDOOR.towers, 166, 248, 0.68],
      [OUTDOOR.houses, 28, 254, 0.62],
      [OUTDOOR.houses, 100, 255, 0.62],
      [OUTDOOR.trees, 137, 255, 0.5],
    ],
  },
};

const FOREST_RIDE: Scene = {
  backdrop: 'hills',
  simple: {
    horizonY: 108,
    slots: [
      [SKY.day, 157, 28, 0.95],
      [SKY.clouds, 36, 22, 0.9],
      [OUTDOOR.trees, 166, 120, 0.78],
      [['santaSleigh', 'reindeerSleigh', 'bearSleigh'], 88, 250, 1.02],
    ],
  },
  medium: {
    horizonY: 108,
    slots: [
      [SKY.day, 31, 28, 0.95],
      [SKY.clouds, 100, 24, 0.95],
      [['snowflake', 'cloud'], 164, 22, 0.7],
      [OUTDOOR.trees, 25, 118, 0.76],
      [OUTDOOR.trees, 162, 120, 0.9],
      [OUTDOOR.undergrowth, 167, 166, 0.85],
      [['santaSleigh', 'reindeerSleigh', 'bearSleigh'], 74, 243, 0.84],
      [OUTDOOR.animals, 166, 253, 0.7],
    ],
  },
  detailed: {
    horizonY: 90,
    slots: [
      [SKY.day, 162, 24, 0.8],
      [SKY.clouds, 96, 20, 0.85],
      [['snowflake', 'cloud'], 26, 20, 0.6],
      [['snowflake', 'cloud'], 130, 42, 0.42],
      [OUTDOOR.trees, 44, 98, 0.62],
      [OUTDOOR.trees, 82, 98, 0.5],
      [OUTDOOR.trees, 114, 101, 0.56],
      [OUTDOOR.homes, 162, 104, 0.62],
      [OUTDOOR.trees, 17, 128, 0.56],
      [OUTDOOR.trees, 130, 146, 0.52],
      [['reindeer'], 158, 208, 0.74],
      [['santaSleigh', 'reindeerSleigh', 'bearSleigh'], 67, 248, 0.74],
      [OUTDOOR.undergrowth, 136, 255, 0.6],
      [OUTDOOR.animals, 168, 255, 0.62],
    ],
  },
};

const LOADING_UP: Scene = {
  backdrop: 'mountains',
  simple: {
    horizonY: 112,
    slots: [
      [SKY.night, 26, 25, 0.88],
      [SKY.sparkles, 166, 22, 0.74],
      [['santaSleigh', 'reindeerSleigh', 'bearSleigh'], 102, 247, 1],
      [['gift', 'toySack', 'teddy'], 26, 255, 0.85],
    ],
  },
  medium: {
    horizonY: 104,
    slots: [
      [SKY.night, 162, 25, 0.88],
      [SKY.nightClouds, 36, 22, 1],
      [SKY.sparkles, 104, 24, 0.62],
      [OUTDOOR.trees, 20, 126, 0.55],
      [OUTDOOR.polarPosts, 167, 196, 0.85],
      [['santaSleigh', 'reindeerSleigh', 'bearSleigh'], 77, 245, 0.82],
      [INDOOR.gifts, 22, 255, 0.62],
      [['penguin', 'teddy'], 166, 254, 0.72],
    ],
  },
  detailed: {
    horizonY: 84,
    slots: [
      [SKY.night, 62, 21, 0.72],
      [SKY.nightClouds, 120, 19, 0.82],
      [SKY.sparkles, 174, 16, 0.5],
      [SKY.sparkles, 14, 15, 0.44],
      [['star'], 126, 41, 0.34],
      [OUTDOOR.trees, 124, 104, 0.5],
      [OUTDOOR.polarHomes, 162, 104, 0.62],
      [['giftTower'], 164, 205, 0.66],
      [['santaSleigh', 'reindeerSleigh', 'bearSleigh'], 66, 214, 0.73],
      [INDOOR.gifts, 22, 255, 0.64],
      [INDOOR.toys, 59, 255, 0.6],
      [INDOOR.smallToys, 94, 254, 0.64],
      [INDOOR.toys, 129, 252, 0.62],
      [['penguin', 'teddy'], 167, 254, 0.66],
    ],
  },
};

const VILLAGE_VISIT: Scene = {
  backdrop: 'hills',
  simple: {
    horizonY: 98,
    slots: [
      [SKY.night, 26, 26, 0.9],
      [OUTDOOR.towers, 163, 108, 0.86],
      [SKY.nightClouds, 96, 22, 0.9],
      [['santaSleigh', 'reindeerSleigh'], 86, 251, 1],
    ],
  },
  medium: {
    horizonY: 104,
    slots: [
      [SKY.night, 28, 24, 0.85],
      [SKY.nightClouds, 96, 22, 1],
      [OUTDOOR.houses, 31, 110, 0.66],
      [OUTDOOR.towers, 163, 118, 0.82],
      [SKY.sparkles, 140, 26, 0.5],
      [OUTDOOR.posts, 168, 214, 0.8],
      [['santaSleigh', 'reindeerSleigh'], 82, 251, 0.82],
      [OUTDOOR.smallThings, 170, 255, 0.72],
    ],
  },
  detailed: {
    horizonY: 94,
    slots: [
      [SKY.night, 124, 22, 0.76],
      [SKY.nightClouds, 70, 18, 0.8],
      [SKY.sparkles, 36, 15, 0.46],
      [SKY.sparkles, 171, 17, 0.5],
      [OUTDOOR.towers, 24, 108, 0.76],
      [OUTDOOR.houses, 72, 100, 0.64],
      [OUTDOOR.trees, 113, 98, 0.5],
      [OUTDOOR.houses, 160, 104, 0.68],
      [OUTDOOR.trees, 52, 150, 0.55],
      [OUTDOOR.posts, 21, 200, 0.78],
      [OUTDOOR.smallThings, 48, 206, 0.6],
      [['santaSleigh', 'reindeerSleigh'], 124, 248, 0.74],
      [OUTDOOR.neighbors, 22, 254, 0.66],
      [['gift', 'bird'], 54, 255, 0.56],
    ],
  },
};

export const SLEIGH_SCENES = [NIGHT_FLIGHT, FOREST_RIDE, LOADING_UP, VILLAGE_VISIT];
