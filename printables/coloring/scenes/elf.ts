import type { Scene } from '../scene';
import { INDOOR, OUTDOOR, SKY } from './candidates';

const LIVING_ROOM: Scene = {
  backdrop: 'room',
  simple: {
    horizonY: 186,
    slots: [
      [INDOOR.ornaments, 24, 32, 1],
      [INDOOR.centerpieces, 158, 196, 1.05],
      [['wavingElf', 'elfWithGift'], 72, 250, 1.04],
      [INDOOR.pets, 161, 253, 0.88],
    ],
  },
  medium: {
    horizonY: 184,
    slots: [
      [INDOOR.garlands, 95, 4, 1],
      [INDOOR.windows, 36, 68, 0.82],
      [INDOOR.wallDecor, 112, 58, 0.8],
      [INDOOR.centerpieces, 151, 198, 1],
      [INDOOR.rugs, 66, 240, 0.98],
      [['wavingElf', 'elfWithGift'], 64, 243, 0.85],
      [INDOOR.gifts, 168, 240, 0.72],
      [INDOOR.pets, 140, 254, 0.72],
    ],
  },
  detailed: {
    horizonY: 166,
    slots: [
      [INDOOR.garlands, 95, 4, 1],
      [INDOOR.windows, 100, 72, 0.85],
      [['wreath', 'picture'], 34, 58, 0.95],
      [INDOOR.ornaments, 170, 42, 0.7],
      [['fireplace'], 34, 174, 0.92],
      [['decoratedTree'], 160, 190, 0.95],
      [INDOOR.rugs, 97, 240, 0.92],
      [INDOOR.gifts, 22, 212, 0.68],
      [INDOOR.smallToys, 52, 204, 0.7],
      [INDOOR.toys, 168, 222, 0.7],
      [['wavingElf', 'elfWithGift'], 97, 243, 0.74],
      [['gift'], 160, 255, 0.7],
      [INDOOR.toys, 20, 254, 0.66],
      [INDOOR.pets, 50, 254, 0.66],
    ],
  },
};

const WORKSHOP: Scene = {
  backdrop: 'room',
  simple: {
    horizonY: 200,
    slots: [
      [INDOOR.garlands, 95, 3, 1],
      [INDOOR.wallDecor, 162, 108, 1],
      [['elfInGift', 'elfWithGift', 'wavingElf'], 72, 250, 1.02],
      [INDOOR.toys, 159, 248, 1],
    ],
  },
  medium: {
    horizonY: 190,
    slots: [
      [INDOOR.ornaments, 95, 28, 0.9],
      [INDOOR.shelves, 38, 50, 0.9],
      [INDOOR.windows, 152, 50, 0.9],
      [INDOOR.toys, 24, 208, 0.72],
      [INDOOR.gifts, 166, 208, 0.72],
      [['elfInGift', 'elfWithGift', 'wavingElf'], 95, 244, 0.85],
      [INDOOR.toys, 28, 254, 0.82],
      [INDOOR.pets, 163, 254, 0.8],
    ],
  },
  detailed: {
    horizonY: 172,
    slots: [
      [INDOOR.ornaments, 96, 24, 0.8],
      [INDOOR.shelves, 40, 40, 0.92],
      [INDOOR.windows, 150, 46, 0.92],
      [INDOOR.wallDecor, 92, 72, 0.75],
      [['bookcase', 'armchair'], 148, 182, 0.95],
      [INDOOR.wallDecor, 22, 90, 0.68],
      [INDOOR.rugs, 64, 228, 0.92],
      [['elfInGift', 'elfWithGift', 'wavingElf'], 62, 231, 0.74],
      [INDOOR.toys, 168, 218, 0.72],
      [INDOOR.pets, 132, 222, 0.66],
      [INDOOR.smallToys, 20, 255, 0.68],
      [INDOOR.smallToys, 100, 255, 0.68],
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
      [OUTDOOR.trees, 162, 190, 1.2],
      [['skatingElf'], 74, 240, 1.04],
      [OUTDOOR.friends, 162, 253, 0.85],
    ],
  },
  medium: {
    horizonY: 128,
    slots: [
      [SKY.day, 28, 28, 1],
      [SKY.clouds, 104, 26, 1],
      [['snowflake', 'cloud'], 164, 40, 0.7],
      [OUTDOOR.homes, 150, 140, 0.88],
      [OUTDOOR.trees, 170, 196, 0.75],
      [['skatingElf'], 68, 241, 0.88],
      [OUTDOOR.friends, 162, 253, 0.8],
      [OUTDOOR.smallThings, 134, 196, 0.72],
    ],
  },
  detailed: {
    horizonY: 104,
    slots: [
      [SKY.day, 28, 26, 0.9],
      [SKY.clouds, 92, 22, 0.9],
      [['snowflake', 'cloud'], 160, 20, 0.65],
      [OUTDOOR.trees, 110, 112, 0.66],
      [OUTDOOR.homes, 154, 116, 0.8],
      [OUTDOOR.trees, 48, 108, 0.6],
      [OUTDOOR.trees, 20, 126, 0.78],
      [OUTDOOR.posts, 170, 196, 0.8],
      [OUTDOOR.wideThings, 134, 150, 0.7],
      [OUTDOOR.smallThings, 18, 200, 0.68],
      [OUTDOOR.friends, 138, 202, 0.66],
      [['skatingElf'], 74, 241, 0.78],
      [OUTDOOR.friends, 167, 246, 0.68],
      [OUTDOOR.smallThings, 138, 255, 0.62],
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
      [OUTDOOR.polarPosts, 164, 246, 1.05],
      [['elfWithCandyCane', 'wavingElf'], 78, 250, 1.02],
    ],
  },
  medium: {
    horizonY: 112,
    slots: [
      [SKY.night, 162, 26, 0.95],
      [SKY.nightClouds, 96, 26, 1],
      [SKY.sparkles, 28, 24, 0.7],
      [OUTDOOR.polarHomes, 152, 152, 0.85],
      [OUTDOOR.polarPosts, 170, 226, 0.85],
      [['elfWithCandyCane', 'wavingElf'], 66, 247, 0.85],
      [OUTDOOR.friends, 140, 253, 0.76],
      [OUTDOOR.trees, 16, 134, 0.6],
    ],
  },
  detailed: {
    horizonY: 96,
    slots: [
      [SKY.night, 26, 22, 0.78],
      [SKY.nightClouds, 96, 22, 0.9],
      [SKY.sparkles, 166, 18, 0.58],
      [SKY.sparkles, 60, 32, 0.45],
      [SKY.sparkles, 134, 40, 0.45],
      [OUTDOOR.polarHomes, 34, 138, 0.76],
      [OUTDOOR.trees, 146, 122, 0.55],
      [OUTDOOR.trees, 172, 138, 0.7],
      [OUTDOOR.polarPosts, 20, 218, 0.8],
      [['reindeer'], 164, 216, 0.72, { isFlipped: true }],
      [['elfWithCandyCane', 'wavingElf'], 93, 246, 0.74],
      [OUTDOOR.friends, 34, 254, 0.64],
      [INDOOR.gifts, 168, 255, 0.66],
      [OUTDOOR.smallThings, 138, 255, 0.6],
    ],
  },
};

export const ELF_SCENES = [LIVING_ROOM, WORKSHOP, SKATING_POND, NORTH_POLE];
