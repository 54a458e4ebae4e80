import { createNavigatorFactory, StackRouter, useNavigationBuilder } from '@react-navigation/native';
import type { NativeStackNavigationOptions, NativeStackNavigatorProps } from '@react-navigation/native-stack';
import { memo, useEffect, useState, type ReactNode } from 'react';
import { afterPaint } from '@/lib/afterPaint';

interface Scene {
  route: { key: string };
  options: NativeStackNavigationOptions;
  render: () => ReactNode;
}

const OUT_OF_SIGHT = { contentVisibility: 'hidden', zIndex: -1 } as const;

const Content = memo(function Content({ scene }: { scene: Scene }): ReactNode {
  return scene.render();
});

function Scenes({ scenes }: { scenes: Scene[] }): ReactNode {
  const [painted, setPainted] = useState(scenes);
  useEffect(() => afterPaint(() => setPainted(scenes)), [scenes]);
  const closed = painted.filter(({ route }) => scenes.every((scene) => scene.route.key !== route.key));
  const topPage = scenes.map(({ options }) => options.presentation === 'transparentModal').lastIndexOf(false);

  return [...scenes, ...closed].map((scene, index) => (
    <div
      key={scene.route.key}
      aria-hidden={index !== scenes.length - 1}
      inert={index >= topPage && index < scenes.length - 1}
      className="absolute inset-0 flex flex-col"
      style={index < topPage || index >= scenes.length ? OUT_OF_SIGHT : undefined}
    >
      <Content scene={scene} />
    </div>
  ));
}

/**
 * What the native stack does on a phone, and not in a browser: a covered screen keeps its layout, and a closed one
 * is taken apart only once the screen under it shows.
 */
function BrowserStack(props: NativeStackNavigatorProps): ReactNode {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(<Scenes scenes={state.routes.flatMap(({ key }) => descriptors[key] ?? [])} />);
}

export const Stack: unknown = createNavigatorFactory(BrowserStack)();
