INSERT INTO public.users VALUES
	('c05a8878-06f8-48d4-a98c-955661a5cd08', 'asha@example.com', 'Asha Nair', '+12025550101', true, 'female', 'passenger', NULL, true, '2027-01-08 03:02:50.445+00'),
	('5e59696c-c9c0-47ce-853c-0aedb3ba9c06', 'meera@example.com', 'Meera Rao', '+12025550102', true, 'female', 'passenger', NULL, true, '2027-01-08 03:02:50.463+00'),
	('5a22f4f8-5cfc-4e1e-80dc-72adae9b4031', 'kabir@example.com', 'Kabir Shah', '+12025550103', true, 'male', 'passenger', NULL, true, '2027-01-08 03:02:50.467+00'),
	('9177ba5f-d45d-48ce-84ea-63a6478959f0', 'ravi@example.com', 'Ravi Kumar', '+12025550104', true, 'male', 'driver', '{"make": "Maruti Dzire", "plate": "KA 00 AA 0005", "seats": 5}', true, '2027-01-08 03:02:50.47+00'),
	('e9361763-2d0f-4a1e-9c1f-deb888c6bfac', 'imran@example.com', 'Imran Sheikh', '+12025550105', true, 'male', 'driver', '{"make": "Toyota Innova", "plate": "KA 00 AA 0007", "seats": 7}', true, '2027-01-08 03:02:50.473+00');
INSERT INTO public.contact_reveals VALUES
	('9177ba5f-d45d-48ce-84ea-63a6478959f0', '2027-01-08 03:02:50.577+00'),
	('c05a8878-06f8-48d4-a98c-955661a5cd08', '2027-01-08 03:02:50.647+00'),
	('e9361763-2d0f-4a1e-9c1f-deb888c6bfac', '2027-01-08 03:02:50.656+00'),
	('5e59696c-c9c0-47ce-853c-0aedb3ba9c06', '2027-01-08 03:02:50.67+00'),
	('e9361763-2d0f-4a1e-9c1f-deb888c6bfac', '2027-01-08 03:02:50.687+00');
INSERT INTO public.rides VALUES
	('de04421e-6a37-4fa6-82cb-ea3677f3528a', 'c05a8878-06f8-48d4-a98c-955661a5cd08', '2027-01-08 03:22:50.48+00', 13.0219, 77.5671, 13.1979, 77.7063, 'completed', 5, 1, true, false, true, '2027-01-08 03:02:50.53+00', '2027-01-08 03:02:50.613+00', '2027-01-08 03:02:50.596+00', '9177ba5f-d45d-48ce-84ea-63a6478959f0', '{"make": "Maruti Dzire", "plate": "KA 00 AA 0005", "seats": 5}', 'tdr', 'tdr70', 'Main gate', 'pin:13.02190,77.56710', 'Kempegowda International Airport', 'airport', ''),
	('52fedc41-f041-44c0-a64a-3f0dc38c745d', '5a22f4f8-5cfc-4e1e-80dc-72adae9b4031', '2027-01-28 03:02:50.619+00', 13.0219, 77.5671, 13.1979, 77.7063, 'cancelled', 5, 1, true, false, false, '2027-01-08 03:02:50.624+00', '2027-01-08 03:02:50.631+00', '2027-01-08 03:02:50.631+00', NULL, NULL, 'tdr', 'tdr70', 'Hostel gate', 'pin:13.02190,77.56710', 'Kempegowda International Airport', 'airport', ''),
	('b792731e-c5eb-4e53-8146-b602471303ce', '5e59696c-c9c0-47ce-853c-0aedb3ba9c06', '2027-01-09 10:30:00+00', 13.0219, 77.5671, 13.1979, 77.7063, 'driver_assigned', 7, 3, true, true, true, '2027-01-08 03:02:50.638+00', '2027-01-08 03:02:50.656+00', NULL, 'e9361763-2d0f-4a1e-9c1f-deb888c6bfac', NULL, 'tdr', 'tdr70', 'Library', 'pin:13.02190,77.56710', 'Kempegowda International Airport', 'airport', 'Two big bags.'),
	('8557a254-957e-4446-aa92-656801fc6ffc', '5a22f4f8-5cfc-4e1e-80dc-72adae9b4031', '2027-01-09 03:30:00+00', 13.0219, 77.5671, 13.1979, 77.7063, 'open', 5, 1, true, false, true, '2027-01-08 03:02:50.664+00', '2027-01-08 03:02:50.694+00', NULL, NULL, NULL, 'tdr', 'tdr70', 'North­ gate︍', 'pin:13.02190,77.56710', 'Kempegowda International Airport', 'airport', '');
INSERT INTO public.memberships OVERRIDING SYSTEM VALUE VALUES
	('de04421e-6a37-4fa6-82cb-ea3677f3528a', 'c05a8878-06f8-48d4-a98c-955661a5cd08', 1, '2027-01-08 03:02:50.53+00', 'joined', 1, true, NULL),
	('52fedc41-f041-44c0-a64a-3f0dc38c745d', '5a22f4f8-5cfc-4e1e-80dc-72adae9b4031', 3, '2027-01-08 03:02:50.624+00', 'joined', 1, true, NULL),
	('b792731e-c5eb-4e53-8146-b602471303ce', '5e59696c-c9c0-47ce-853c-0aedb3ba9c06', 4, '2027-01-08 03:02:50.638+00', 'joined', 2, true, NULL),
	('b792731e-c5eb-4e53-8146-b602471303ce', 'c05a8878-06f8-48d4-a98c-955661a5cd08', 5, '2027-01-08 03:02:50.647+00', 'joined', 1, false, NULL),
	('8557a254-957e-4446-aa92-656801fc6ffc', '5a22f4f8-5cfc-4e1e-80dc-72adae9b4031', 6, '2027-01-08 03:02:50.664+00', 'joined', 1, true, NULL),
	('8557a254-957e-4446-aa92-656801fc6ffc', '5e59696c-c9c0-47ce-853c-0aedb3ba9c06', 7, '2027-01-08 03:02:50.67+00', 'left', 1, false, '2027-01-08 03:02:50.677+00'),
	('8557a254-957e-4446-aa92-656801fc6ffc', 'e9361763-2d0f-4a1e-9c1f-deb888c6bfac', 9, '2027-01-08 03:02:50.687+00', 'removed', 1, false, '2027-01-08 03:02:50.694+00');
INSERT INTO public.passkeys VALUES
	('lE_K0uh2P6R299oAv_zjYg', 'c05a8878-06f8-48d4-a98c-955661a5cd08', '\xa5010203262001215820c8b40acfb654729b487f2b48f866cd3f3eb63ee54f0cf17e552f9e690cffed522258200700f1a1650ad3fe6912515e94b9992cf61c7245d794f4ca75370607e2d19366', 0, '2027-01-08 03:02:50.72+00');
INSERT INTO public.push_devices VALUES
	('c05a8878-06f8-48d4-a98c-955661a5cd08', 'web-c05a8878-06f8-48d4-a98c-955661a5cd08');
INSERT INTO public.sessions VALUES
	('IXvvUDTw5gpfE0GQDwqy5PG7OiLQV1LHYY_eGzyEMZw', 'c05a8878-06f8-48d4-a98c-955661a5cd08', '2027-04-08 03:02:50.461+00'),
	('Y5yLqT4-pO82rMHc_BtSka5w-eI3J9V0ZO_BQAy8Tbo', '5e59696c-c9c0-47ce-853c-0aedb3ba9c06', '2027-04-08 03:02:50.466+00'),
	('W3j-ehZparCgcMZo5KL5z_ppTTzs32TS2qdkcypB2lA', '5a22f4f8-5cfc-4e1e-80dc-72adae9b4031', '2027-04-08 03:02:50.469+00'),
	('KkEGU0vJdgtha59GbukCNmzZwwkmGF0bbUUdGULeMso', '9177ba5f-d45d-48ce-84ea-63a6478959f0', '2027-04-08 03:02:50.472+00'),
	('uYdfHsW_SplF-WNhpJOCUgalmbagW3IJ5AOcbwwRHrY', 'e9361763-2d0f-4a1e-9c1f-deb888c6bfac', '2027-04-08 03:02:50.476+00');
SELECT pg_catalog.setval('public.memberships_join_order_seq', 10, true);
SELECT pg_catalog.setval('public.sign_in_codes_id_seq', 1, false);
