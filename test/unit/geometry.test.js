import assert from 'node:assert/strict';
import { test } from 'node:test';

import { calculateDistanceMeters } from '@pathchitra/functions/domain';

import {
  areAtOnePosition,
  calculateRegion,
  clusterPins,
  METERS_PER_DEGREE,
} from '../../app/utils/map-geometry.js';

const SCHOOL = { lat: 23.8583, lng: 90.2667 };
const POINT_AT_SCHOOL = { lat: 23.8584, lng: 90.2668 };
const DISTANT_POINT = { lat: 24.2, lng: 90.6 };

test('measures one degree of latitude as 111,195 m', () => {
  assert.equal(
    Math.round(calculateDistanceMeters({ lat: 23, lng: 90 }, { lat: 24, lng: 90 })),
    111_195,
  );
});

test('measures one degree of longitude at 60° north as half as long', () => {
  assert.equal(
    Math.round(calculateDistanceMeters({ lat: 60, lng: 0 }, { lat: 60, lng: 1 })),
    55_597,
  );
});

test('fits the whole accuracy circle into the map region', () => {
  const { latitudeDelta } = calculateRegion([{ ...SCHOOL, accuracyM: 1000 }]);

  assert.ok(latitudeDelta * METERS_PER_DEGREE > 2000);
});

test('keeps the map region valid for a position across the globe', () => {
  const { latitudeDelta, longitudeDelta } = calculateRegion([SCHOOL, { lat: -80, lng: -170 }]);

  assert.ok(latitudeDelta <= 180 && longitudeDelta <= 180);
});

test('clusters only the pins that would overlap', () => {
  const pins = [SCHOOL, POINT_AT_SCHOOL, DISTANT_POINT];

  const clusters = clusterPins(pins, calculateRegion(pins));

  assert.deepEqual(clusters.map((cluster) => cluster.pins.length).sort(), [1, 2]);
});

test('treats only nearby pins as one position', () => {
  assert.equal(areAtOnePosition([SCHOOL, POINT_AT_SCHOOL]), true);
  assert.equal(areAtOnePosition([SCHOOL, DISTANT_POINT]), false);
});
