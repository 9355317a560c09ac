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
      [SKY.sparkles, 176, 140, 0.45],
      [SKY.clouds, 154, 156, 0.62],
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
      [OUTDOOR.trees, 24, 102, 0.72],
      [OUTDOOR.trees, 62, 98, 0.56],
      [OUTDOOR.trees, 112, 101, 0.62],
      [OUTDOOR.homes, 160, 108, 0.68],
      [OUTDOOR.undergrowth, 130, 126, 0.62],
      [OUTDOOR.undergrowth, 18, 142, 0.66],
      [OUTDOOR.undergrowth, 171, 132, 0.62],
      [['reindeer'], 158, 208, 0.74],
      [['santaSleigh', 'reindeerSleigh', 'bearSleigh'], 67, 248, 0.74],
      [OUTDOOR.undergrowth, 134, 255, 0.6],
      [OUTDOOR.animals, 168, 255, 0.62],
    ],
  },
};

const LOADING_UP: Scene = {
  backdrop: 'mountains',
  simple: {
    horizonY: 116,
    slots: [
      [SKY.night, 162, 27, 0.95],
      [SKY.sparkles, 24, 23, 0.75],
      [['santaSleigh', 'reindeerSleigh', 'bearSleigh'], 102, 242, 1],
      [['gift', 'toySack', 'teddy'], 26, 254, 0.85],
    ],
  },
  medium: {
    horizonY: 112,
    slots: [
      [SKY.night, 162, 26, 0.92],
      [SKY.nightClouds, 36, 24, 1],
      [SKY.sparkles, 104, 26, 0.62],
      [OUTDOOR.polarPosts, 168, 186, 0.85],
      [['santaSleigh', 'reindeerSleigh', 'bearSleigh'], 78, 238, 0.82],
      [INDOOR.gifts, 23, 254, 0.72],
      [INDOOR.toys, 128, 255, 0.66],
      [['penguin', 'teddy'], 166, 254, 0.74],
    ],
  },
  detailed: {
    horizonY: 94,
    slots: [
      [SKY.night, 26, 21, 0.72],
      [SKY.nightClouds, 96, 20, 0.88],
      [SKY.sparkles, 166, 18, 0.58],
      [SKY.sparkles, 134, 36, 0.46],
      [OUTDOOR.polarHomes, 158, 124, 0.7],
      [OUTDOOR.trees, 122, 116, 0.48],
      [OUTDOOR.trees, 18, 112, 0.5],
      [OUTDOOR.polarPosts, 138, 190, 0.68],
      [['giftTower'], 167, 214, 0.6],
      [['santaSleigh', 'reindeerSleigh', 'bearSleigh'], 67, 234, 0.74],
      [INDOOR.gifts, 22, 255, 0.66],
      [INDOOR.smallToys, 100, 255, 0.66],
      [INDOOR.toys, 132, 250, 0.64],
      [['penguin', 'teddy'], 168, 255, 0.64],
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
    horizonY: 126,
    slots: [
      [SKY.night, 28, 26, 0.92],
      [SKY.nightClouds, 100, 24, 1],
      [OUTDOOR.houses, 32, 135, 0.72],
      [OUTDOOR.towers, 158, 138, 0.96],
      [SKY.sparkles, 168, 18, 0.55],
      [OUTDOOR.posts, 169, 223, 0.8],
      [['santaSleigh', 'reindeerSleigh'], 77, 250, 0.84],
      [OUTDOOR.smallThings, 166, 254, 0.8],
    ],
  },
  detailed: {
    horizonY: 104,
    slots: [
      [SKY.night, 126, 22, 0.76],
      [SKY.nightClouds, 66, 18, 0.8],
      [SKY.sparkles, 18, 16, 0.48],
      [SKY.sparkles, 172, 16, 0.48],
      [OUTDOOR.towers, 26, 116, 0.76],
      [OUTDOOR.houses, 69, 112, 0.66],
      [OUTDOOR.trees, 110, 112, 0.52],
      [OUTDOOR.houses, 158, 113, 0.72],
      [OUTDOOR.posts, 20, 202, 0.76],
      [OUTDOOR.trees, 52, 161, 0.55],
      [['santaSleigh', 'reindeerSleigh'], 120, 248, 0.76],
      [OUTDOOR.neighbors, 22, 254, 0.62],
      [OUTDOOR.smallThings, 47, 212, 0.6],
      [['gift', 'bird'], 52, 255, 0.58],
    ],
  },
};

export const SLEIGH_SCENES = [NIGHT_FLIGHT, FOREST_RIDE, LOADING_UP, VILLAGE_VISIT];
