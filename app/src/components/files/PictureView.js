import { useState } from 'react';
import { Image, Pressable, ScrollView, View } from 'react-native';
import { tw } from '../../styles/theme';

const ZOOM = 2.5;

/** A picture that fits the screen until it is tapped, and then scrolls both ways. */
export default function PictureView({ uri, title }) {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = isZoomed ? ZOOM : 1;
  return (
    <View style={tw`flex-1 bg-grey-tint`} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <ScrollView>
        <ScrollView horizontal>
          <Pressable
            role="button"
            aria-label={isZoomed ? 'Zoom out' : 'Zoom in'}
            onPress={() => setIsZoomed(!isZoomed)}
          >
            <Image
              source={{ uri }}
              aria-label={title}
              resizeMode="contain"
              style={{ width: frame.width * scale, height: frame.height * scale }}
            />
          </Pressable>
        </ScrollView>
      </ScrollView>
    </View>
  );
}
