interface LevelPosition {
  levelOrder: number;
  currentLevelOrder: number;
  isCompleted: boolean;
}

/** The current level is completed only at the end of a pathway, where there is no promotion. */
export function getLevelState({ levelOrder, currentLevelOrder, isCompleted }: LevelPosition) {
  if (levelOrder > currentLevelOrder) {
    return 'locked';
  }
  return levelOrder < currentLevelOrder || isCompleted ? 'done' : 'current';
}
