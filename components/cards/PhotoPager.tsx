import { useRef, useState } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, PHOTO_ASPECT_RATIO, radii, spacing } from "../../constants/theme";
import type { CardPhoto } from "../../domain/cards";
import { useReducedMotion } from "../../hooks/useReducedMotion";
import Photo from "../kit/Photo";

interface PhotoPagerProps {
  photos: CardPhoto[];
}

/** Swipe, or tap for the next photo. */
export default function PhotoPager({ photos }: PhotoPagerProps) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [currentIndex, setCurrentIndex] = useState(0);

  function showPhoto(index: number) {
    scrollView.current?.scrollTo({
      x: (index % photos.length) * width,
      animated: !isMotionReduced,
    });
  }

  return (
    <View style={styles.pager} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollView}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={(event) => setCurrentIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {photos.map((photo, index) => (
          <Pressable
            key={photo.id}
            role="button"
            aria-label={`Photo ${index + 1} of ${photos.length}`}
            onPress={() => showPhoto(index + 1)}
          >
            <Photo url={photo.cardUrl} style={{ width, aspectRatio: PHOTO_ASPECT_RATIO }} />
          </Pressable>
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <View style={[styles.segments, { top: insets.top + spacing.md }]}>
          {photos.map((photo, index) => (
            <View
              key={photo.id}
              style={[styles.segment, index !== currentIndex && styles.dimmed]}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { aspectRatio: PHOTO_ASPECT_RATIO, backgroundColor: colors.line },
  segments: {
    position: "absolute",
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: "row",
    gap: spacing.xs,
  },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.page,
    boxShadow: "0 0 2px rgba(29, 37, 38, 0.25)",
  },
  dimmed: { opacity: 0.45 },
});
