import type { Scene } from '../scene';
import { INDOOR, OUTDOOR, SKY } from './candidates';

const LIVING_ROOM: Scene = {
  backdrop: 'room',
  simple: {
    horizonY: 108,
    slots: [
      [INDOOR.ornaments, 28, 27, 0.95],
      [['decoratedTree'], 149, 141, 0.86],
      [['wavingElf', 'elfWithGift'], 81, 252, 1, { isFlipped: true }],
      [INDOOR.pets, 160, 254, 0.85],
    ],
  },
  medium: {
    horizonY: 184,
    slots: [
      [INDOOR.garlands, 95, 4, 1],
      [INDOOR.windows, 30, 61, 0.7],
      [INDOOR.wallDecor, 113, 60, 0.78],
      [INDOOR.centerpieces, 150, 200, 0.87],
      [INDOOR.rugs, 62, 240, 0.95],
      [['wavingElf', 'elfWithGift'], 62, 245, 0.84],
      [INDOOR.gifts, 169, 241, 0.69],
      [INDOOR.pets, 132, 255, 0.7],
    ],
  },
  detailed: {
    horizonY: 128,
    slots: [
      [INDOOR.ornaments, 55, 52, 0.6],
      [INDOOR.garlands, 95, 3, 1],
      [INDOOR.windows, 102, 66, 0.72],
      [['wreath', 'picture'], 24, 50, 0.58],
      [['fireplace'], 35, 136, 0.73],
      [['decoratedTree'], 157, 136, 0.69],
      [INDOOR.pets, 22, 184, 0.62],
      [INDOOR.smallToys, 54, 166, 0.6],
      [['gift'], 172, 174, 0.56],
      [INDOOR.toys, 46, 222, 0.6],
      [['wavingElf', 'elfWithGift'], 115, 252, 0.71, { isFlipped: true }],
      [INDOOR.gifts, 20, 254, 0.66],
      [INDOOR.smallToys, 56, 254, 0.64],
      [INDOOR.toys, 169, 246, 0.62],
    ],
  },
};

const WORKSHOP: Scene = {
  backdrop: 'room',
  simple: {
    horizonY: 200,
    slots: [
      [INDOOR.garlands, 95, 3, 1],
      [INDOOR.wallDecor, 163, 116, 1],
      [['elfInGift', 'elfWithGift', 'wavingElf'], 74, 250, 1.02],
      [INDOOR.toys, 159, 248, 1],
    ],
  },
  medium: {
    horizonY: 190,
    slots: [
      [INDOOR.ornaments, 95, 29, 0.9],
      [INDOOR.shelves, 38, 50, 0.9],
      [INDOOR.windows, 155, 46, 0.88],
      [INDOOR.toys, 23, 204, 0.7],
      [INDOOR.gifts, 169, 203, 0.72],
      [['elfInGift', 'elfWithGift', 'wavingElf'], 95, 244, 0.85],
      [INDOOR.toys, 28, 254, 0.8],
      [INDOOR.pets, 163, 254, 0.78],
    ],
  },
  detailed: {
    horizonY: 160,
    slots: [
      [INDOOR.ornaments, 96, 26, 0.8],
      [INDOOR.shelves, 40, 40, 0.92],
      [INDOOR.windows, 150, 46, 0.92],
      [INDOOR.wallDecor, 97, 60, 0.6],
      [['bookcase', 'armchair'], 148, 168, 0.9],
      [INDOOR.wallDecor, 18, 85, 0.6],
      [INDOOR.rugs, 59, 222, 0.88],
      [['elfInGift', 'elfWithGift', 'wavingElf'], 59, 227, 0.74],
      [INDOOR.toys, 169, 210, 0.64],
      [INDOOR.pets, 131, 213, 0.64],
      [INDOOR.smallToys, 18, 255, 0.68],
      [INDOOR.smallToys, 99, 255, 0.68],
      [INDOOR.toys, 133, 255, 0.61],
      [INDOOR.gifts, 168, 255, 0.65],
    ],
  },
};

const SKATING_POND: Scene = {
  backdrop: 'pond',
  simple: {
    horizonY: 165,
    slots: [
      [SKY.day, 159, 30, 1.05],
      [OUTDOOR.trees, 154, 190, 1.16],
      [['skatingElf'], 74, 240, 1.04],
      [OUTDOOR.friends, 159, 254, 0.85],
    ],
  },
  medium: {
    horizonY: 128,
    slots: [
      [SKY.day, 29, 28, 1],
      [SKY.clouds, 104, 26, 1],
      [['snowflake', 'cloud'], 164, 40, 0.7],
      [OUTDOOR.homes, 153, 138, 0.84],
      [OUTDOOR.trees, 165, 198, 0.74],
      [['skatingElf'], 61, 239, 0.88],
      [OUTDOOR.friends, 162, 255, 0.78],
      [OUTDOOR.smallThings, 127, 197, 0.72],
    ],
  },
  detailed: {
    horizonY: 104,
    slots: [
      [SKY.day, 28, 26, 0.9],
      [SKY.clouds, 92, 22, 0.9],
      [['snowflake', 'cloud'], 160, 20, 0.65],
      [OUTDOOR.trees, 112, 112, 0.65],
      [OUTDOOR.homes, 156, 113, 0.77],
      [OUTDOOR.trees, 53, 112, 0.59],
      [OUTDOOR.trees, 24, 134, 0.73],
      [OUTDOOR.posts, 170, 198, 0.75],
      [OUTDOOR.wideThings, 136, 148, 0.67],
      [OUTDOOR.smallThings, 18, 204, 0.64],
      [OUTDOOR.friends, 138, 203, 0.66],
      [['skatingElf'], 70, 248, 0.75],
      [OUTDOOR.friends, 166, 248, 0.67],
      [OUTDOOR.smallThings, 135, 255, 0.62],
    ],
  },
};

const NORTH_POLE: Scene = {
  backdrop: 'mountains',
  simple: {
    horizonY: 140,
    slots: [
      [SKY.night, 160, 32, 1.1],
      [SKY.sparkles, 26, 28, 0.85],
      [OUTDOOR.polarPosts, 160, 253, 1.03],
      [['elfWithCandyCane', 'wavingElf'], 79, 250, 1.02],
    ],
  },
  medium: {
    horizonY: 112,
    slots: [
      [SKY.night, 162, 26, 0.95],
      [SKY.nightClouds, 96, 26, 1],
      [SKY.sparkles, 28, 24, 0.7],
      [OUTDOOR.polarHomes, 154, 147, 0.81],
      [OUTDOOR.polarPosts, 166, 230, 0.81],
      [['elfWithCandyCane', 'wavingElf'], 68, 249, 0.85],
      [OUTDOOR.friends, 135, 255, 0.74],
      [OUTDOOR.trees, 20, 124, 0.58],
    ],
  },
  detailed: {
    horizonY: 92,
    slots: [
      [SKY.night, 60, 22, 0.74],
      [SKY.nightClouds, 118, 19, 0.85],
      [SKY.sparkles, 170, 17, 0.56],
      [SKY.sparkles, 18, 17, 0.54],
      [OUTDOOR.trees, 20, 112, 0.52],
      [OUTDOOR.polarHomes, 156, 122, 0.74],
      [OUTDOOR.trees, 108, 102, 0.46],
      [OUTDOOR.polarPosts, 170, 184, 0.56],
      [OUTDOOR.wideThings, 134, 158, 0.6],
      [['reindeer'], 165, 253, 0.66, { isFlipped: true }],
      [['elfWithCandyCane', 'wavingElf'], 68, 240, 0.73],
      [OUTDOOR.friends, 122, 228, 0.56],
      [OUTDOOR.smallThings, 116, 254, 0.56],
      [INDOOR.gifts, 16, 255, 0.48],
    ],
  },
};

export const ELF_SCENES = [LIVING_ROOM, WORKSHOP, SKATING_POND, NORTH_POLE];
