import { Scene } from '../art/Scene';
import { Column, Text } from '../kit';

/** What a form is for, under its `scene` if it has one. */
export const Intro = ({ scene, title, children }) => (
  <>
    {scene && <Scene name={scene} />}
    <Column gap={2}>
      <Text variant="title" role="heading" aria-level={2}>
        {title}
      </Text>
      {Boolean(children) && <Text color="grey">{children}</Text>}
    </Column>
  </>
);
