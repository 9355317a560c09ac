import type { Scene } from '../scene';
import { INDOOR, OUTDOOR, SKY } from './candidates';

const LIVING_ROOM: Scene = {
  backdrop: 'room',
  simple: {
    horizonY: 176,
    slots: [
      [INDOOR.ornaments, 162, 32, 1],
      [['decoratedTree'], 151, 202, 0.8],
      [['wavingElf', 'elfWithGift'], 73, 250, 1.04],
      [INDOOR.pets, 163, 255, 0.76],
    ],
  },
  medium: {
    horizonY: 184,
    slots: [
      [INDOOR.garlands, 95, 4, 1],
      [INDOOR.windows, 30, 63, 0.74],
      [INDOOR.wallDecor, 113, 58, 0.78],
      [INDOOR.centerpieces, 147, 198, 0.94],
      [INDOOR.rugs, 66, 240, 0.98],
      [['wavingElf', 'elfWithGift'], 65, 244, 0.85],
      [INDOOR.gifts, 170, 240, 0.7],
      [INDOOR.pets, 133, 255, 0.72],
    ],
  },
  detailed: {
    horizonY: 166,
    slots: [
      [INDOOR.garlands, 95, 4, 1],
      [INDOOR.windows, 100, 69, 0.79],
      [['wreath', 'picture'], 35, 60, 0.95],
      [INDOOR.ornaments, 173, 48, 0.7],
      [['fireplace'], 41, 174, 0.86],
      [['decoratedTree'], 150, 189, 0.87],
      [INDOOR.rugs, 97, 240, 0.92],
      [INDOOR.gifts, 19, 214, 0.66],
      [INDOOR.smallToys, 46, 202, 0.68],
      [INDOOR.toys, 169, 217, 0.68],
      [['wavingElf', 'elfWithGift'], 99, 246, 0.74],
      [['gift'], 162, 255, 0.68],
      [INDOOR.toys, 20, 255, 0.64],
      [INDOOR.pets, 50, 255, 0.62],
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
    horizonY: 172,
    slots: [
      [INDOOR.ornaments, 96, 26, 0.8],
      [INDOOR.shelves, 40, 40, 0.92],
      [INDOOR.windows, 150, 46, 0.92],
      [INDOOR.wallDecor, 98, 65, 0.73],
      [['bookcase', 'armchair'], 147, 181, 0.95],
      [INDOOR.wallDecor, 21, 90, 0.68],
      [INDOOR.rugs, 64, 228, 0.92],
      [['elfInGift', 'elfWithGift', 'wavingElf'], 61, 231, 0.74],
      [INDOOR.toys, 169, 215, 0.68],
      [INDOOR.pets, 131, 221, 0.64],
      [INDOOR.smallToys, 18, 255, 0.68],
      [INDOOR.smallToys, 99, 255, 0.68],
      [INDOOR.toys, 132, 255, 0.62],
      [INDOOR.gifts, 168, 255, 0.66],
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
      [OUTDOOR.homes, 152, 139, 0.86],
      [OUTDOOR.trees, 166, 197, 0.75],
      [['skatingElf'], 68, 241, 0.88],
      [OUTDOOR.friends, 162, 254, 0.78],
      [OUTDOOR.smallThings, 132, 197, 0.72],
    ],
  },
  detailed: {
    horizonY: 104,
    slots: [
      [SKY.day, 28, 26, 0.9],
      [SKY.clouds, 92, 22, 0.9],
      [['snowflake', 'cloud'], 160, 20, 0.65],
      [OUTDOOR.trees, 111, 112, 0.66],
      [OUTDOOR.homes, 155, 116, 0.8],
      [OUTDOOR.trees, 50, 112, 0.6],
      [OUTDOOR.trees, 24, 128, 0.74],
      [OUTDOOR.posts, 170, 197, 0.76],
      [OUTDOOR.wideThings, 137, 148, 0.68],
      [OUTDOOR.smallThings, 19, 196, 0.66],
      [OUTDOOR.friends, 138, 203, 0.66],
      [['skatingElf'], 74, 241, 0.78],
      [OUTDOOR.friends, 165, 248, 0.68],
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
      [OUTDOOR.polarHomes, 153, 151, 0.85],
      [OUTDOOR.polarPosts, 165, 227, 0.83],
      [['elfWithCandyCane', 'wavingElf'], 66, 247, 0.85],
      [OUTDOOR.friends, 135, 255, 0.74],
      [OUTDOOR.trees, 20, 127, 0.6],
    ],
  },
  detailed: {
    horizonY: 106,
    slots: [
      [SKY.night, 60, 22, 0.74],
      [SKY.nightClouds, 118, 19, 0.85],
      [SKY.sparkles, 170, 17, 0.56],
      [SKY.sparkles, 18, 17, 0.54],
      [['star'], 130, 46, 0.42],
      [['star'], 86, 40, 0.34],
      [['cloud'], 166, 41, 0.5],
      [OUTDOOR.polarHomes, 38, 162, 0.82],
      [OUTDOOR.trees, 19, 210, 0.5],
      [['decoratedTree'], 150, 174, 0.68],
      [['reindeer'], 163, 252, 0.7, { isFlipped: true }],
      [['elfWithCandyCane', 'wavingElf'], 92, 243, 0.75],
      [OUTDOOR.friends, 21, 255, 0.62],
      [OUTDOOR.smallThings, 132, 256, 0.52],
    ],
  },
};

export const ELF_SCENES = [LIVING_ROOM, WORKSHOP, SKATING_POND, NORTH_POLE];
