export { drawElf, ELF_POSES, type ElfOptions, type ElfPose } from './elf';
export { drawElfHat } from './hat';
export { drawElfHead, type ElfHeadOptions } from './head';
export { drawCarryingMittens, drawElfMitten, drawElfShoe } from './limbs';
